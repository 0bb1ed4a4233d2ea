/** The tool panel tells every open phone here that the server's clock has moved. */
export const clockMoves = new BroadcastChannel('genchi-clock');
