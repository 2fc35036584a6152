/** @jsxImportSource hono/jsx/dom */
import type { PropsWithChildren } from 'hono/jsx/dom';

export function Section({ title, detail, children }: PropsWithChildren<{ title: string; detail?: string }>) {
  return (
    <section aria-label={title}>
      <div className="section-header">
        <h2>{title}</h2>
        <span>{detail}</span>
      </div>
      <ul className="card rows">{children}</ul>
    </section>
  );
}
