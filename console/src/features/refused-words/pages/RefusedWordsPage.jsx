import { refusedWordInput } from '@genchi/domain/safety';
import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { IoBanOutline } from 'react-icons/io5';
import { Card } from '../../../components/common/Card.jsx';
import { TextField } from '../../../components/common/Fields.jsx';
import { Form, FormActions } from '../../../components/common/Form.jsx';
import { Page } from '../../../components/common/Page.jsx';
import { EmptyState, Loaded } from '../../../components/common/States.jsx';
import { NextPage } from '../../../components/common/Paging.jsx';
import { Tag } from '../../../components/common/Tag.jsx';
import { useAction } from '../../../hooks/useAction.js';
import { usePagedList } from '../../../hooks/usePagedList.js';
import {
  addRefusedWord,
  fetchRefusedWords,
  removeRefusedWord,
} from '../../../services/refusedWords.js';
import { reportDone } from '../../../utils/reportDone.js';

const WordForm = () => {
  const { t } = useTranslation('refused-words');
  const form = useForm({
    resolver: yupResolver(refusedWordInput),
    defaultValues: { word: '' },
  });
  const add = async ({ word }) => {
    await addRefusedWord(word);
    reportDone(t('added'));
    form.reset();
  };
  return (
    <Form form={form} onSubmit={add}>
      <TextField name="word" label={t('word')} hint={t('hint')} />
      <FormActions submitLabel={t('add')} />
    </Form>
  );
};

const WordList = () => {
  const { t } = useTranslation('refused-words');
  const query = usePagedList(['refusedWords'], fetchRefusedWords);
  const removal = useAction(removeRefusedWord, t('removed'));
  return (
    <>
      <Loaded query={query}>
        {words =>
          words.length === 0 ? (
            <EmptyState
              icon={IoBanOutline}
              title={t('empty.title')}
              body={t('empty.body')}
            />
          ) : (
            <div className="row">
              {words.map(({ id, word }) => (
                <Tag key={id} text={word} onRemove={() => removal.mutate(id)} />
              ))}
            </div>
          )
        }
      </Loaded>
      <NextPage query={query} />
    </>
  );
};

export const RefusedWordsPage = () => {
  const { t } = useTranslation('refused-words');
  return (
    <Page title={t('nav.refusedWords')} lead={t('lead')}>
      <div className="split">
        <Card title={t('listTitle')}>
          <WordList />
        </Card>
        <Card title={t('formTitle')}>
          <WordForm />
        </Card>
      </div>
    </Page>
  );
};
