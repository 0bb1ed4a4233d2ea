import { TEXT_LIMITS } from '@genchi/domain/limits';
import {
  listingRequestInput,
  REQUEST_DETAILS_LIMIT,
} from '@genchi/domain/search';
import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, Input, Sheet, Text } from '../../../components/common';
import { useAction } from '../../../hooks/useAction';
import { requestListing } from '../../../services/events';
import { showToast } from '../../../store/useToastStore';
import { showErrorIn } from '../../../utils/forms';

/** Starts from the search that found nothing. What was typed is still there if the sheet is reopened. */
export const ListingRequestSheet = ({ visible, q, filters, onClose }) => {
  const { t } = useTranslation('search');
  const { area, from, to } = filters;
  const form = useForm({
    resolver: yupResolver(listingRequestInput),
    values: {
      title: q,
      details: '',
      area,
      day: from === to ? from : undefined,
    },
  });
  const send = useAction(requestListing, {
    onSuccess: () => {
      onClose();
      form.reset();
      showToast(t('request.sent'));
    },
    onError: showErrorIn(form),
  });

  return (
    <Sheet visible={visible} title={t('request.ask')} onClose={onClose}>
      <Text variant="small" color="secondary">
        {t('request.lead')}
      </Text>
      <Input
        control={form.control}
        name="title"
        label={t('request.title')}
        limit={TEXT_LIMITS.eventTitle}
      />
      <Input
        control={form.control}
        name="details"
        label={t('request.details')}
        placeholder={t('request.detailsHint')}
        limit={REQUEST_DETAILS_LIMIT}
      />
      <Button
        title={t('request.send')}
        busy={send.busy}
        onPress={form.handleSubmit(send.run)}
      />
    </Sheet>
  );
};
