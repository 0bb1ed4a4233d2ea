import { useTranslation } from 'react-i18next';
import { SwitchRow } from '../../../components/common';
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
  return (
    <SwitchRow
      title={t(`preferences.switches.${name}.title`)}
      subtitle={t(`preferences.switches.${name}.text`)}
      checked={save.busy ? save.input : saved}
      onChange={save.run}
    />
  );
};
