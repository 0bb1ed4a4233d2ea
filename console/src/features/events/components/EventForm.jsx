import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/common/Card.jsx';
import { SelectField, TextField } from '../../../components/common/Fields.jsx';
import { Form, FormActions } from '../../../components/common/Form.jsx';
import { TagsField } from '../../../components/common/TagsField.jsx';
import { UnsavedGuard } from '../../../components/common/UnsavedGuard.jsx';
import { eventFormInput, withInstants } from '../schedule.js';
import { AreaOptions, CategoryOptions } from './Options.jsx';

const BLANK = {
  title: '',
  artistNames: [],
  category: 'concert',
  venueName: '',
  area: '',
  day: '',
  start: '',
  end: '',
  keywords: [],
};

/** Hands `onSubmit` a listing as the API takes it. */
export const EventForm = ({ initial, submitLabel, onSubmit }) => {
  const { t } = useTranslation('events');
  const form = useForm({
    resolver: yupResolver(eventFormInput, { stripUnknown: true }),
    defaultValues: { ...BLANK, ...initial },
  });
  return (
    <div className="event-form">
      <Card>
        <Form form={form} onSubmit={values => onSubmit(withInstants(values))}>
          <div className="wide-and-narrow">
            <TextField name="title" label={t('field.title')} autoFocus />
            <SelectField name="category" label={t('field.category')}>
              <CategoryOptions none={t('choose')} />
            </SelectField>
          </div>
          <TagsField
            name="artistNames"
            label={t('field.artists')}
            hint={t('hint.artists')}
          />
          <div className="wide-and-narrow">
            <TextField name="venueName" label={t('field.venue')} />
            <SelectField name="area" label={t('field.area')}>
              <AreaOptions none={t('choose')} />
            </SelectField>
          </div>
          <div className="columns">
            <TextField
              name="day"
              type="date"
              label={t('field.day')}
              hint={t('hint.day')}
            />
            <TextField
              name="start"
              label={t('field.start')}
              hint={t('hint.start')}
            />
            <TextField name="end" label={t('field.end')} hint={t('hint.end')} />
          </div>
          <TagsField
            name="keywords"
            label={t('field.keywords')}
            hint={t('hint.keywords')}
          />
          <FormActions submitLabel={submitLabel} />
        </Form>
      </Card>
      <UnsavedGuard when={form.formState.isDirty} />
    </div>
  );
};
