import Link from 'lucide-react-native/icons/link';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from '../../ui/icon-button.tsx';
import { Icon } from '../../ui/icon.tsx';
import { NavigationHeader } from '../../ui/navigation-header.tsx';
import { Screen } from '../../ui/screen.tsx';
import { Text } from '../../ui/text.tsx';
import { createThemedStyles } from '../../ui/theme/create-themed-styles.ts';
import { RADII, SPACING } from '../../ui/theme/tokens.ts';
import { EntryAlternatives } from './entry-alternatives.tsx';
import type { SendImportEvent } from './import-machine.ts';

export interface InterruptionProps {
  url: string | null;
  send: SendImportEvent;
}

/** Says why a link was not imported, keeps the link, and offers the other ways to continue. */
export function InterruptionLayout({
  url,
  send,
  children,
}: InterruptionProps & { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <Screen header={<NavigationHeader />}>
      {url !== null && (
        <View style={styles.linkRow}>
          <Icon icon={Link} size={16} color="textSecondary" />
          <Text variant="small" numberOfLines={1} style={styles.link}>
            {url.replace(/^https?:\/\/(?:www\.)?/, '')}
          </Text>
          <IconButton
            icon={X}
            label="Use another link"
            tone="plain"
            onPress={() => send({ type: 'reset' })}
          />
        </View>
      )}
      {children}
      <EntryAlternatives send={send} />
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  linkRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
    borderRadius: RADII.pill,
    backgroundColor: colors.fill,
  },
  link: { flex: 1 },
}));
