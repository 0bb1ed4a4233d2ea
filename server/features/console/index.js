export const operatorConsole = {};
