import { registerRootComponent } from 'expo';
import { App } from './App';
import { createDeviceServices } from './device';
import { createCrashReporter } from './device/crashReports';
import { parseApiUrl } from './device/parseApiUrl';

const crashReporter = createCrashReporter();
const apiUrl = parseApiUrl(process.env.EXPO_PUBLIC_API_URL);
const services = createDeviceServices({ apiUrl, crashReporter });

registerRootComponent(() => <App services={services} apiUrl={apiUrl} />);
