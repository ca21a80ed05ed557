import { action, makeObservable, observableRef } from 'mobx';

export interface NoticeAction {
  readonly label: string;
  readonly run: () => unknown;
}

export interface Notice {
  readonly text: string;
  readonly tone: 'info' | 'warning';
  readonly action?: NoticeAction;
}

export interface Question {
  readonly title: string;
  readonly detail?: string;
  /** The label of the button that goes ahead. */
  readonly confirm: string;
  readonly cancel?: string;
  readonly danger?: boolean;
}

const SHOWN_MS = { info: 10_000, warning: 20_000 };

/** What the board has to say or ask: one passing message and one question at a time. */
export class Notices {
  notice: Notice | null = null;
  question: Question | null = null;
  private reply: ((confirmed: boolean) => void) | null = null;
  private timeout: ReturnType<typeof setTimeout> | undefined;

  constructor() {
    makeObservable<Notices, 'show'>(this, {
      notice: observableRef,
      question: observableRef,
      show: action,
      confirm: action,
      answer: action,
    });
  }

  say(text: string, offer?: NoticeAction): void {
    this.show({ text, tone: 'info', action: offer });
  }

  warn(text: string, offer?: NoticeAction): void {
    this.show({ text, tone: 'warning', action: offer });
  }

  dismiss(): void {
    this.show(null);
  }

  confirm(question: Question): Promise<boolean> {
    this.answer(false);
    this.question = question;
    return new Promise((resolve) => (this.reply = resolve));
  }

  answer(confirmed: boolean): void {
    this.reply?.(confirmed);
    this.reply = null;
    this.question = null;
  }

  clear(): void {
    this.dismiss();
    this.answer(false);
  }

  private show(notice: Notice | null): void {
    clearTimeout(this.timeout);
    this.notice = notice;
    if (notice) this.timeout = setTimeout(() => this.dismiss(), SHOWN_MS[notice.tone]);
  }
}
