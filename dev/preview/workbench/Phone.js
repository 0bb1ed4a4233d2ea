import { useRef } from 'react';

export const Phone = ({ name }) => {
  const frame = useRef();
  const title = `Phone ${name}`;
  const address = `phone.html?phone=${name}`;

  const openLink = form =>
    frame.current.contentWindow.postMessage({ link: form.get('link').trim() });

  return (
    <section className="phone">
      <header>
        <a href={address} target="_blank" rel="noreferrer">
          {title}
        </a>
        <form action={openLink}>
          <input
            name="link"
            aria-label={`Open a link on ${title}`}
            placeholder="Open a link"
          />
        </form>
        <button onClick={() => frame.current.contentWindow.location.reload()}>
          Relaunch
        </button>
      </header>
      <iframe ref={frame} title={title} src={address} />
    </section>
  );
};
