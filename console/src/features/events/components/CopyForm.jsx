import { MAX_COPIES } from '@genchi/domain/events';
import { DAY, japanDay } from '@genchi/domain/time';
import { instantOn, parseTypedDay } from '@genchi/domain/typedDates';
import { yupResolver } from '@hookform/resolvers/yup';
import { useFieldArray, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { IoAdd, IoTrashOutline } from 'react-icons/io5';
import { Button, IconButton } from '../../../components/common/Button.jsx';
import { SelectField, TextField } from '../../../components/common/Fields.jsx';
import { Form, FormActions } from '../../../components/common/Form.jsx';
import { UnsavedGuard } from '../../../components/common/UnsavedGuard.jsx';
import { copyFormInput, scheduleOf, withInstants } from '../schedule.js';
import { AreaOptions } from './Options.jsx';

const dayAfter = ({ day, start, venueName, area }) => ({
  day: parseTypedDay(day) ? japanDay(instantOn(day, DAY)) : '',
  start,
  venueName,
  area,
});

export const CopyForm = ({ event, onSubmit }) => {
  const { t } = useTranslation('events');
  const form = useForm({
    resolver: yupResolver(copyFormInput),
    defaultValues: { dates: [dayAfter({ ...event, ...scheduleOf(event) })] },
  });
  const { fields, append, remove } = useFieldArray({
    control: form.control,
    name: 'dates',
  });
  return (
    <Form
      form={form}
      onSubmit={({ dates }) => onSubmit(dates.map(withInstants))}
    >
      {fields.map(({ id }, at) => (
        <div
          key={id}
          className="copy-date"
          role="group"
          aria-label={t('copy.date', { number: at + 1 })}
        >
          <TextField
            name={`dates.${at}.day`}
            type="date"
            label={t('field.day')}
          />
          <TextField name={`dates.${at}.start`} label={t('field.start')} />
          <TextField name={`dates.${at}.venueName`} label={t('field.venue')} />
          <SelectField name={`dates.${at}.area`} label={t('field.area')}>
            <AreaOptions none={t('choose')} />
          </SelectField>
          <IconButton
            icon={IoTrashOutline}
            label={t('copy.remove')}
            disabled={fields.length === 1}
            onClick={() => remove(at)}
          />
        </div>
      ))}
      <FormActions submitLabel={t('copy.submit', { count: fields.length })}>
        <Button
          variant="secondary"
          icon={IoAdd}
          disabled={fields.length === MAX_COPIES}
          onClick={() => append(dayAfter(form.getValues('dates').at(-1)))}
        >
          {t('copy.add')}
        </Button>
      </FormActions>
      <UnsavedGuard when={form.formState.isDirty} />
    </Form>
  );
};
