/** @jsxImportSource hono/jsx/dom */
import type { PropsWithChildren } from 'hono/jsx/dom';

import { Icon, type IconName } from './Icon';

interface RowProps {
  icon?: IconName;
  title: string;
  detail: string;
}

export function Row({ icon, title, detail, children }: PropsWithChildren<RowProps>) {
  return (
    <li className="row">
      {icon && (
        <span className="icon-tile">
          <Icon name={icon} />
        </span>
      )}
      <div className="row-text">
        <p className="row-title">{title}</p>
        <p className="metadata">{detail}</p>
      </div>
      {children}
    </li>
  );
}
