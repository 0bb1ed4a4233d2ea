import { api } from './api.js';

export const fetchRefusedWords = cursor =>
  api.get('/operator/refused-words', { params: { cursor } });

export const addRefusedWord = word =>
  api.post('/operator/refused-words', { word });

export const removeRefusedWord = wordId =>
  api.delete(`/operator/refused-words/${wordId}`);
