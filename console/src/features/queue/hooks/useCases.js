import { usePagedList } from '../../../hooks/usePagedList.js';
import { fetchCases } from '../../../services/patrol.js';

export const useCases = () => usePagedList(['cases'], fetchCases);
