import EyeOff from 'lucide-react-native/icons/eye-off';
import Sprout from 'lucide-react-native/icons/sprout';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAsyncAction } from '../../hooks/use-async-action.ts';
import { Banner } from '../../ui/banner.tsx';
import { Button } from '../../ui/button.tsx';
import { IconCircle } from '../../ui/icon-circle.tsx';
import { LargeTitle } from '../../ui/large-title.tsx';
import { ListGroup } from '../../ui/list-group.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { Scene } from '../../ui/scene.tsx';
import { Screen } from '../../ui/screen.tsx';

const EXPLANATIONS = [
  {
    icon: Zap,
    title: 'Fast dinners on busy nights',
    subtitle: 'A full evening gets 20 minutes or less.',
  },
  {
    icon: Sprout,
    title: 'Less food left over',
    subtitle: 'Dinners share their fresh ingredients.',
  },
  {
    icon: EyeOff,
    title: 'Only busy or free',
    subtitle: 'Event titles, places and guests are never stored or sent.',
  },
];

/** Explains calendar access. App Store guideline 5.1.1 requires that it always leads to the system prompt. */
export function PermissionStep({ onContinue }: { onContinue: () => Promise<void> }): ReactElement {
  const request = useAsyncAction(onContinue);

  return (
    <Screen
      contentStyle={styles.content}
      footer={
        <>
          {request.errorMessage !== null && <Banner tone="danger" message={request.errorMessage} />}
          <Button
            label="Continue"
            isLoading={request.isPending}
            onPress={() => void request.run()}
          />
        </>
      }
    >
      <View style={styles.illustration}>
        <Scene name="calendar" />
      </View>
      <LargeTitle
        title="Dinners that fit your calendar"
        subtitle="Your phone will ask for calendar access next."
      />
      <ListGroup>
        {EXPLANATIONS.map(({ icon, ...labels }) => (
          <ListRow key={labels.title} leading={<IconCircle icon={icon} size={40} />} {...labels} />
        ))}
      </ListGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center' },
  illustration: { alignSelf: 'center', width: '84%' },
});
