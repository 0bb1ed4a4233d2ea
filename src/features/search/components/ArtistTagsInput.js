export const ArtistTagsInput = () => null;
