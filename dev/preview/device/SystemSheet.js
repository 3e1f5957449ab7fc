export function SystemSheet({ title, onClose, children }) {
  return (
    <div className="sheet-backdrop">
      <section className="sheet" role="dialog" aria-modal aria-label={title}>
        <header>
          <strong>{title}</strong>
          <button onClick={onClose}>Close</button>
        </header>
        {children}
      </section>
    </div>
  );
}
