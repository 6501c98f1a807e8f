import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAsyncAction } from '../../hooks/use-async-action.ts';
import { useClient } from '../../hooks/use-client.ts';
import { Banner } from '../../ui/banner.tsx';
import { Button } from '../../ui/button.tsx';
import { playSuccessHaptic } from '../../ui/haptics.ts';
import { ListGroup } from '../../ui/list-group.tsx';
import { NavigationHeader } from '../../ui/navigation-header.tsx';
import { Screen } from '../../ui/screen.tsx';
import { SPACING } from '../../ui/theme/tokens.ts';
import { HouseholdHero } from './household-hero.tsx';
import { InviteCodeTiles } from './invite-code-tiles.tsx';
import { ListAndPlanSwitch } from './list-and-plan-switch.tsx';
import { OfflineNotice } from './offline-notice.tsx';

export function InviteForm({ inviteCode }: { inviteCode: string }): ReactElement {
  const { households } = useClient();
  const [includesListAndPlan, setIncludesListAndPlan] = useState(true);
  const submission = useAsyncAction(() =>
    households.joinHousehold(inviteCode, includesListAndPlan).then(playSuccessHaptic),
  );

  return (
    <Screen
      header={<NavigationHeader variant="close" />}
      footer={
        <>
          {submission.errorMessage === null ? (
            <OfflineNotice />
          ) : (
            <Banner tone="danger" message={submission.errorMessage} />
          )}
          <Button
            label="Join household"
            isLoading={submission.isPending}
            onPress={submission.run}
          />
        </>
      }
    >
      <HouseholdHero
        sceneName="house"
        title="Join this household?"
        message="You’ll share one plan and one list. Members see your name, diets, allergies and imported recipes."
      />
      <ListGroup title="Your invite">
        <View style={styles.code}>
          <InviteCodeTiles code={inviteCode} />
        </View>
      </ListGroup>
      <ListAndPlanSwitch value={includesListAndPlan} onChange={setIncludesListAndPlan} />
    </Screen>
  );
}

const styles = StyleSheet.create({ code: { padding: SPACING.md } });
