export const SanctionGate = ({ children }) => children;
