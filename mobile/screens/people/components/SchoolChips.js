import { Keyboard, StyleSheet, View } from 'react-native';

import Chip from '../../../components/Chip';
import { spacing } from '../../../constants/theme';

const SchoolChips = ({ schools, onSelect }) => {
  const selectSchool = (school) => {
    Keyboard.dismiss();
    onSelect(school);
  };

  return (
    <View style={styles.chips}>
      {schools.map((school) => (
        <Chip key={school} label={school} onPress={() => selectSchool(school)} />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});

export default SchoolChips;
