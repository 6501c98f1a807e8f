import type { PlanGroup } from '@weeknight/core/plan/plan-groups.ts';
import { router } from 'expo-router';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { IconButton } from '../../ui/icon-button.tsx';
import { buildEntryHref } from '../plan/build-entry-href.ts';

interface EditEntryButtonProps {
  group: PlanGroup;
  title: string;
  style?: StyleProp<ViewStyle>;
}

export function EditEntryButton({ group, title, style }: EditEntryButtonProps): ReactElement {
  return (
    <IconButton
      icon={Ellipsis}
      label={`Edit ${title}`}
      tone="plain"
      style={style}
      onPress={() => router.push(buildEntryHref('entry', group))}
    />
  );
}
