import { AISLES, type Aisle } from '@weeknight/core/foods/aisles.ts';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip, ChipGroup } from '../../../ui/chip.tsx';
import { playSelectionHaptic } from '../../../ui/haptics.ts';
import { Icon } from '../../../ui/icon.tsx';
import { ListGroup } from '../../../ui/list-group.tsx';
import { ListRow } from '../../../ui/list-row.tsx';
import { SPACING } from '../../../ui/theme/tokens.ts';
import { getAisleIcon } from '../aisles/aisle-icons.ts';

interface AislePickerProps {
  value: Aisle;
  onChange: (aisle: Aisle) => void;
}

export function AislePicker({ value, onChange }: AislePickerProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);

  function selectAisle(aisle: Aisle): void {
    playSelectionHaptic();
    onChange(aisle);
    setIsExpanded(false);
  }

  return (
    <ListGroup title="Aisle">
      <ListRow
        title={value}
        icon={getAisleIcon(value)}
        aria-label={`Aisle: ${value}`}
        aria-expanded={isExpanded}
        trailing={
          <Icon icon={isExpanded ? ChevronUp : ChevronDown} size={18} color="borderStrong" />
        }
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <View role="radiogroup" aria-label="Aisle" style={styles.choices}>
          <ChipGroup>
            {AISLES.map((aisle) => (
              <Chip
                key={aisle}
                role="radio"
                label={aisle}
                isSelected={aisle === value}
                onPress={() => selectAisle(aisle)}
              />
            ))}
          </ChipGroup>
        </View>
      )}
    </ListGroup>
  );
}

const styles = StyleSheet.create({ choices: { padding: SPACING.md } });
