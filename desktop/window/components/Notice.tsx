/** @jsxImportSource hono/jsx/dom */
import type { NoticeName } from '../listNotices';
import { formatMessage } from '../localization';
import { Icon } from './Icon';

export function Notice({ name }: { name: NoticeName }) {
  return (
    <div className="card notice" role="alert">
      <span className="icon-tile warning">
        <Icon name="alert" />
      </span>
      <div>
        <h2>{formatMessage(`notice.${name}.title`)}</h2>
        <p>{formatMessage(`notice.${name}.body`)}</p>
      </div>
    </div>
  );
}
