import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { App } from '@/app/app';
import { startUp } from '@/app/start-up';

const startup = startUp();
const register = (): void => registerRootComponent(() => <App startup={startup} />);

// A browser starts SQLite's worker only once this script has ended. A phone expects the app before then.
if (Platform.OS === 'web') setTimeout(register);
else register();
