import { ACCOUNT_ACTIONS } from '@genchi/domain/safety';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

const SKIP_KEY = 's';

const digitOf = action => ACCOUNT_ACTIONS.indexOf(action) + 1;

/** While it has the focus, each action's digit chooses it and calls `onShortcut`, and S calls `onSkip`. */
export const ActionChoice = ({
  actions,
  value,
  autoFocus,
  onChange,
  onShortcut,
  onSkip,
}) => {
  const { t } = useTranslation('queue');
  const group = useRef(null);

  // After any render, since removing a message takes the focus away with its button.
  useEffect(() => {
    if (autoFocus && document.activeElement === document.body) {
      group.current.focus({ preventScroll: true });
    }
  });

  const followShortcut = event => {
    if (event.metaKey || event.ctrlKey || event.altKey) {
      return;
    }
    const action = actions.find(each => String(digitOf(each)) === event.key);
    if (action) {
      event.preventDefault();
      onChange(action);
      onShortcut();
    } else if (event.key.toLowerCase() === SKIP_KEY) {
      onSkip?.();
    }
  };
  return (
    <div
      ref={group}
      className="action-choice"
      role="radiogroup"
      aria-label={t('panel.title')}
      tabIndex={-1}
      onKeyDown={followShortcut}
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
