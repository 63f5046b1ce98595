import { Platform } from 'react-native';

import AndroidDateTimePicker from './AndroidDateTimePicker';
import IosDateTimePicker from './IosDateTimePicker';

export default Platform.select({ ios: IosDateTimePicker, android: AndroidDateTimePicker });
