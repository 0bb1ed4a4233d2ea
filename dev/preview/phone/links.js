/** `?link=` is the link that launches the app; `postMessage({ link })` is one tapped while it runs. */
export const links = {
  getInitialURL: async () => {
    const address = new URL(location.href);
    const link = address.searchParams.get('link');
    // A reload stands for an ordinary launch, which follows no link.
    address.searchParams.delete('link');
    history.replaceState(null, '', address);
    return link;
  },
  subscribe: listener => {
    const receive = ({ origin, data }) => {
      if (origin === location.origin && data?.link) {
        listener(data.link);
      }
    };
    window.addEventListener('message', receive);
    return () => window.removeEventListener('message', receive);
  },
};
