import { Platform } from 'react-native';

import AndroidDateTimePicker from './AndroidDateTimePicker';
import IosDateTimePicker from './IosDateTimePicker';

/** A dialog that is open while mounted. Values are wall-clock times such as `2027-01-15T19:00`. */
const DateTimePicker = Platform.select({ ios: IosDateTimePicker, android: AndroidDateTimePicker });

export default DateTimePicker;
