import {
  availableActions,
  decisionInput,
  SANCTIONS,
} from '@genchi/domain/safety';
import { yupResolver } from '@hookform/resolvers/yup';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/common/Card.jsx';
import { TextField } from '../../../components/common/Fields.jsx';
import { Form, FormActions } from '../../../components/common/Form.jsx';
import { UnsavedGuard } from '../../../components/common/UnsavedGuard.jsx';
import { removeAvatar, sendDecision } from '../../../services/patrol.js';
import { showToast } from '../../../store/useToastStore.js';
import { isComposing } from '../../../utils/keyboard.js';
import { reportDone } from '../../../utils/reportDone.js';
import { ActionChoice } from './ActionChoice.jsx';
import { RemoveButton } from './RemoveButton.jsx';

// Going through the button means that nothing is sent while it is disabled.
const submitOnCommandEnter = event => {
  if (
    event.key === 'Enter' &&
    (event.metaKey || event.ctrlKey) &&
    !isComposing(event)
  ) {
    event.preventDefault();
    event.currentTarget.querySelector('[type=submit]').click();
  }
};

/** Beside a case, it takes the `reports` on show and closes them. Without them it closes none. */
export const ActionPanel = ({ member, reports, onClosed, onSkip }) => {
  const { t } = useTranslation('queue');
  const form = useForm({
    resolver: yupResolver(decisionInput),
    defaultValues: { action: '', note: '' },
  });
  const isJudging = Boolean(reports) && member.hasOpenCase;
  const actions = availableActions({
    sanction: member.sanction?.action,
    hasOpenCase: isJudging,
  });
  const { action: chosen, note } = useWatch({ control: form.control });
  const action = actions.find(each => each === chosen);

  const template = t(`template.${reports?.[0]?.reason ?? 'other'}`, {
    lng: member.language,
  });
  const hasOwnWords = !['', template].includes(note);
  const choose = next => {
    form.setValue('action', next);
    form.clearErrors();
    if (!hasOwnWords) {
      form.setValue('note', SANCTIONS.includes(next) ? template : '');
    }
  };

  const decide = async decision => {
    const reportIds = reports?.map(({ id }) => id) ?? [];
    const decided = await sendDecision(member.id, {
      ...decision,
      reportIds,
    }).catch(error => {
      // Shows what the other operator did, if one got there first.
      reportDone();
      throw error;
    });
    const doneText = t(`action.${decision.action}.done`);
    // A report that came in meanwhile keeps the case open, and the operator on it.
    if (isJudging && !decided.hasOpenCase) {
      showToast(doneText);
      await onClosed();
    } else {
      reportDone(doneText);
    }
    form.reset();
  };

  const { isSubmitting } = form.formState;
  const prompt = isJudging ? 'panel.keys' : 'panel.choose';
  const verb = t(action ? `action.${action}.verb` : 'panel.act');
  return (
    <Card
      title={t('panel.title')}
      actions={
        member.avatarUrl && (
          <RemoveButton
            what="avatar"
            onRemove={() => removeAvatar(member.id)}
          />
        )
      }
    >
      <Form
        className="form decision"
        form={form}
        onSubmit={decide}
        onKeyDown={submitOnCommandEnter}
      >
        <div className="stack">
          <ActionChoice
            actions={actions}
            value={action}
            autoFocus={isJudging}
            onChange={choose}
            onShortcut={() => form.setFocus('note')}
            onSkip={onSkip}
          />
          <p className="caption" aria-live="polite">
            {t(action ? `action.${action}.effect` : prompt)}
          </p>
        </div>
        <TextField
          multiline
          name="note"
          rows={4}
          label={t(SANCTIONS.includes(action) ? 'panel.message' : 'panel.note')}
          hint={t(
            SANCTIONS.includes(action)
              ? `panel.messageHint.${member.language}`
              : 'panel.noteHint',
          )}
        />
        <FormActions
          submitLabel={
            isJudging
              ? t('panel.submitAndNext', { verb })
              : t('panel.submit', { verb })
          }
          disabled={!action}
          aria-keyshortcuts="Control+Enter Meta+Enter"
        />
      </Form>
      <UnsavedGuard when={hasOwnWords && !isSubmitting} />
    </Card>
  );
};
