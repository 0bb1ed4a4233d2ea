import axios from 'axios';
import { create } from 'zustand';
import { CardForm } from './card-sheet/CardForm.js';
import { Challenge } from './card-sheet/Challenge.js';

const TIMEOUT_MS = 15_000;

/** Plays the card provider's sheet against the dev server's stand-in processor. */
export const createStandInCardSheet = ({ apiUrl }) => {
  const processor = axios.create({ baseURL: apiUrl, timeout: TIMEOUT_MS });
  const useOpenSheet = create(() => ({ element: null }));

  const present = (Sheet, send) =>
    new Promise(resolve => {
      const finish = outcome => {
        useOpenSheet.setState({ element: null });
        resolve(outcome);
      };
      useOpenSheet.setState({ element: <Sheet send={send} onDone={finish} /> });
    });

  return {
    collectCard: ({ setupToken }) =>
      present(CardForm, number =>
        processor.post('/dev/card', { setupToken, number }),
      ),
    authenticate: ({ actionToken }) =>
      present(Challenge, passes =>
        processor.post('/dev/challenge', { actionToken, passes }),
      ),
    Host: function Host() {
      return useOpenSheet(state => state.element);
    },
  };
};
