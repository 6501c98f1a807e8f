import { getSiteName } from '@weeknight/core/import/text/find-links.ts';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../ui/button.tsx';
import { Card } from '../../ui/card.tsx';
import { LargeTitle } from '../../ui/large-title.tsx';
import { NavigationHeader } from '../../ui/navigation-header.tsx';
import { Screen } from '../../ui/screen.tsx';
import { Skeleton } from '../../ui/skeleton.tsx';
import { RADII, SPACING } from '../../ui/theme/tokens.ts';
import { useAnnouncement } from '../../ui/use-announcement.ts';
import type { SendImportEvent } from './import-machine.ts';

const TITLE = 'Reading the recipe';
const LINE_WIDTHS = ['62%', '84%', '48%', '72%', '56%'] as const;

export function ProgressScreen({
  url,
  send,
}: {
  url: string;
  send: SendImportEvent;
}): ReactElement {
  useAnnouncement(TITLE);
  return (
    <Screen
      header={<NavigationHeader />}
      footer={<Button label="Cancel" variant="secondary" onPress={() => send({ type: 'reset' })} />}
    >
      <LargeTitle
        eyebrow={getSiteName(url)}
        title={TITLE}
        subtitle="This takes a few seconds. You can leave and come back to it."
      />
      <View accessible role="progressbar" aria-label="Importing" style={styles.column}>
        <Skeleton aspectRatio={2} borderRadius={RADII.card} />
        <Skeleton width="70%" height={26} />
        <Card style={styles.column}>
          {LINE_WIDTHS.map((width) => (
            <Skeleton key={width} width={width} height={16} />
          ))}
        </Card>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({ column: { gap: SPACING.screen } });
