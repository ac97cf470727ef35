import { fonts, palettes } from '@/theme/tokens';
import type { Question } from './question';

function element<Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  css: string,
  ...children: (Node | string)[]
): HTMLElementTagNameMap[Tag] {
  const made = document.createElement(tag);
  made.style.cssText = css;
  made.append(...children);
  return made;
}

/** `Alert.alert` does nothing in a browser, so this is the page's own modal dialog. */
export const ask = ({ title, message, confirm, cancel, destructive }: Question): Promise<boolean> =>
  new Promise((answer) => {
    const colours = palettes[matchMedia('(prefers-color-scheme: dark)').matches ? 'dark' : 'light'];
    const buttons = element('div', 'display:flex;flex-wrap:wrap;gap:8px;justify-content:end');
    const dialog = element(
      'dialog',
      `margin:auto;width:min(340px,88vw);padding:20px;border-radius:12px;font:16px/1.4 ${fonts.words};
       box-shadow:0 0 0 100vmax #0006;overflow-wrap:anywhere;background:${colours.card};color:${colours.ink}`,
      element('h2', `font:20px ${fonts.strong}`, title),
      element('p', 'margin:8px 0 16px', message),
      buttons,
    );
    const addButton = (label: string, value: string, background: string, ink: string): void => {
      const css = `min-height:44px;padding:0 16px;border-radius:10px;font:16px ${fonts.strong}`;
      const button = element('button', `${css};background:${background};color:${ink}`, label);
      button.onclick = () => dialog.close(value);
      buttons.append(button);
    };
    addButton(cancel ?? (confirm ? 'Cancel' : 'OK'), 'no', colours.quiet, colours.ink);
    if (confirm) {
      addButton(confirm, 'yes', destructive ? colours.danger : colours.action, colours.onAction);
    }
    dialog.setAttribute('aria-label', title);
    dialog.onclose = () => {
      dialog.remove();
      answer(dialog.returnValue === 'yes');
    };
    document.body.append(dialog);
    dialog.showModal();
  });
