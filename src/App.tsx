import '../global.css';
import { Text } from 'react-native';
import { getRuntime } from './runtime/runtime';
import type { Services } from './services/services';

export function App({ services }: { services: Services }) {
  return <Text className="text-2xl">{getRuntime(services).i18n.t('common.status.draft')}</Text>;
}
