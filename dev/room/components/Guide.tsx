export function Guide() {
  return (
    <section className="panel" aria-label="Try it">
      <h2>Try it</h2>
      <ol>
        <li>
          On Priya’s phone, open <b>Bio 101</b>, then <b>Lecture 5</b>, and tap{' '}
          <b>Start attendance</b>.
        </li>
        <li>
          Ana and Tom are counted with no internet. Lena is out of Priya’s
          range, so Tom’s phone relays for her.
        </li>
        <li>Omar is online, but at home. He stays absent.</li>
        <li>
          After 150 seconds, or <b>End now</b>, everyone gets their result.
        </li>
      </ol>
      <p>Reload the page to start again with a new class.</p>
    </section>
  );
}
