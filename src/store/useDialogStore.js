import { Keyboard } from 'react-native';
import { create } from 'zustand';
import { i18n } from '../locales';
import { onSignOut } from './useSessionStore';

export const useDialogStore = create(() => ({ question: null }));

export const answerDialog = agreed => {
  useDialogStore.getState().question?.resolve(agreed);
  useDialogStore.setState({ question: null });
};

/** Takes `{ title, message, confirmLabel, cancelLabel?, danger? }` and resolves with whether the member agreed. */
export const askToConfirm = question =>
  new Promise(resolve => {
    answerDialog(false);
    Keyboard.dismiss();
    useDialogStore.setState({ question: { ...question, resolve } });
  });

export const confirmDiscard = () =>
  askToConfirm({
    title: i18n.t('common:discard.title'),
    message: i18n.t('common:discard.message'),
    confirmLabel: i18n.t('common:discard.confirm'),
    cancelLabel: i18n.t('common:discard.cancel'),
    danger: true,
  });

onSignOut(() => answerDialog(false));
