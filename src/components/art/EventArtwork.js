export const EventArtwork = () => null;
