import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import AppText from '../../../components/AppText';
import QueryView from '../../../components/QueryView';
import SearchField from '../../../components/SearchField';
import { useSchools } from '../hooks/usePeople';
import SchoolChips from './SchoolChips';

const SCHOOL_COUNT = 12;

const SchoolSearch = ({ cityId, onSelect }) => {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const query = useSchools({ cityId, text, limit: SCHOOL_COUNT });

  return (
    <>
      <SearchField
        value={text}
        onChangeText={setText}
        placeholder={t('people.filters.searchSchools')}
        InputComponent={BottomSheetTextInput}
      />
      <QueryView query={query}>
        {(schools) =>
          schools.length > 0 ? (
            <SchoolChips schools={schools} onSelect={onSelect} />
          ) : (
            <AppText variant="small" color="textSecondary">
              {t('people.filters.noSchools')}
            </AppText>
          )
        }
      </QueryView>
    </>
  );
};

export default SchoolSearch;
