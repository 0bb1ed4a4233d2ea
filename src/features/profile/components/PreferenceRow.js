import { useTranslation } from 'react-i18next';
import { Switch } from 'react-native-paper';
import { ListRow } from '../../../components/common';
import { useAction } from '../../../hooks/useAction';
import { useMe } from '../../../hooks/useMe';
import { editAccount, keepAccount } from '../../../services/account';

// One after another, so that an earlier reply cannot undo a later switch.
const IN_TURN = { scope: { id: 'preferences' } };

export const PreferenceRow = ({ name }) => {
  const { t } = useTranslation('profile');
  const saved = useMe().preferences[name];
  const save = useAction(
    value => editAccount({ preferences: { [name]: value } }).then(keepAccount),
    IN_TURN,
  );
  const title = t(`preferences.switches.${name}.title`);
  return (
    <ListRow
      title={title}
      subtitle={t(`preferences.switches.${name}.text`)}
      right={
        <Switch
          aria-label={title}
          value={save.busy ? save.input : saved}
          onValueChange={save.run}
        />
      }
    />
  );
};
