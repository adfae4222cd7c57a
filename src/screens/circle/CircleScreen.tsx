import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';

export function CircleScreen() {
  return (
    <Screen>
      <TabHeader title="Circle" />
    </Screen>
  );
}
