import { reportInput } from '@genchi/domain/safety';
import { yupResolver } from '@hookform/resolvers/yup';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, Sheet } from '../../../components/common';
import { useAction } from '../../../hooks/useAction';
import { useOnline } from '../../../hooks/useOnline';
import { refreshTopics } from '../../../services/queryClient';
import { sendReport } from '../../../services/safety';
import { showErrorIn } from '../../../utils/forms';
import {
  closeSheet,
  showOutcome,
  useReportStore,
} from '../store/useReportStore';
import { OutcomeSheet } from './OutcomeSheet';
import { ReportFields } from './ReportFields';

const BLANK = { reason: '', details: '', alsoBlock: false };

export const ReportSheet = () => {
  const { t } = useTranslation('safety');
  const online = useOnline();
  const { open, report } = useReportStore();
  const form = useForm({
    resolver: yupResolver(reportInput),
    defaultValues: BLANK,
  });
  const hasDetails = Boolean(form.formState.dirtyFields.details);
  const { target, ...about } = report ?? {};
  const subject = about.messageId ? 'message' : (about.subject ?? 'profile');

  const { reset } = form;
  useEffect(() => reset(BLANK), [report, reset]);

  const send = useAction(
    statement =>
      sendReport({ ...about, ...statement, targetUserId: target.id }),
    {
      onError: showErrorIn(form),
      onSuccess: ({ sharedSeats }, { alsoBlock }) => {
        showOutcome({ kind: alsoBlock ? 'both' : 'reported', sharedSeats });
        if (alsoBlock) {
          refreshTopics('blocks');
        }
      },
    },
  );

  return (
    <>
      <Sheet
        visible={open === 'report'}
        title={t(`report.title.${subject}`)}
        hasUnsavedInput={hasDetails}
        onClose={closeSheet}
      >
        {target && <ReportFields control={form.control} target={target} />}
        <Button
          title={online ? t('report.send') : t('common:offline.banner')}
          busy={send.busy}
          disabled={!online}
          onPress={form.handleSubmit(send.run)}
        />
      </Sheet>
      <OutcomeSheet />
    </>
  );
};
