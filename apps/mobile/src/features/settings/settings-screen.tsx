import { router } from 'expo-router';
import History from 'lucide-react-native/icons/history';
import ScanFace from 'lucide-react-native/icons/scan-face';
import type { ReactElement } from 'react';
import { useServices } from '../../services/services-provider.tsx';
import { LargeTitle } from '../../ui/large-title.tsx';
import { ListGroup } from '../../ui/list-group.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { NavigationHeader } from '../../ui/navigation-header.tsx';
import { Screen } from '../../ui/screen.tsx';
import { Text } from '../../ui/text.tsx';
import { SubscriptionCard } from '../subscription/subscription-card.tsx';
import { AccountSection } from './account-section.tsx';
import { MealSection } from './meal-section.tsx';
import { PrivacySection } from './privacy-section.tsx';
import { ProfileSection } from './profile-section.tsx';

export function SettingsScreen(): ReactElement {
  const { appVersion } = useServices();
  return (
    <Screen header={<NavigationHeader />}>
      <LargeTitle title="Settings" />
      <ProfileSection />
      <SubscriptionCard />
      <MealSection />
      <ListGroup title="Cooking">
        <ListRow
          icon={ScanFace}
          title="Hands-free cooking"
          subtitle="Wink sensitivity and calibration"
          onPress={() => router.push('/hands-free')}
        />
        <ListRow
          icon={History}
          title="Cooking history"
          onPress={() => router.push('/cooking-history')}
        />
      </ListGroup>
      <PrivacySection />
      <AccountSection />
      <Text variant="caption" color="textSecondary" align="center">
        Weeknight {appVersion}
      </Text>
    </Screen>
  );
}
