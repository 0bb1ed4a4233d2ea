import { ACCOUNT_ACTIONS } from '@genchi/domain/safety';
import { useTranslation } from 'react-i18next';

const digitOf = action => ACCOUNT_ACTIONS.indexOf(action) + 1;

const takeFocus = element => element?.focus({ preventScroll: true });

/** While it has the focus, each action's digit chooses it and calls `onShortcut`. */
export const ActionChoice = ({
  actions,
  value,
  autoFocus,
  onChange,
  onShortcut,
}) => {
  const { t } = useTranslation('queue');
  const chooseByDigit = event => {
    const action = actions.find(each => String(digitOf(each)) === event.key);
    if (action && !event.metaKey && !event.ctrlKey && !event.altKey) {
      event.preventDefault();
      onChange(action);
      onShortcut();
    }
  };
  return (
    <div
      ref={autoFocus ? takeFocus : undefined}
      className="action-choice"
      role="radiogroup"
      aria-label={t('panel.title')}
      tabIndex={-1}
      onKeyDown={chooseByDigit}
    >
      {actions.map(action => (
        <label key={action}>
          <input
            type="radio"
            name="action"
            checked={action === value}
            onChange={() => onChange(action)}
          />
          {t(`action.${action}.label`)}
          <kbd aria-hidden>{digitOf(action)}</kbd>
        </label>
      ))}
    </div>
  );
};
