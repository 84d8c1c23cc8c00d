import type { ScreenProps } from '../../types';
import { Card } from '../components/Card';
import { ListRow } from '../components/ListRow';
import { Page } from '../components/Page';
import { SettingsForm } from '../components/SettingsForm';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  return (
    <Page>
      <SettingsForm />
      <Card>
        <ListRow
          isInset
          icon="information-outline"
          title="About Runtrue"
          onPress={() => navigation.navigate('About')}
        />
      </Card>
    </Page>
  );
}
