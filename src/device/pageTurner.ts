import { requireNativeModule, type NativeModule } from 'expo';
import type { PageDirection, PageTurner } from '../services/Services';

/** The local module in modules/page-keys. It reports keys only while it has the keyboard focus. */
declare class PageKeysModule extends NativeModule<{ onPageKey(event: { direction: PageDirection }): void }> {
  requestFocus(): Promise<void>;
  releaseFocus(): Promise<void>;
}

function reportFailure(error: unknown): void {
  console.warn('Changing the focus of the page keys failed', error);
}

export function createPageTurner(): PageTurner {
  const pageKeys = requireNativeModule<PageKeysModule>('PageKeys');
  return {
    subscribe(onPageTurn) {
      const subscription = pageKeys.addListener('onPageKey', ({ direction }) => onPageTurn(direction));
      pageKeys.requestFocus().catch(reportFailure);
      return () => {
        subscription.remove();
        if (pageKeys.listenerCount('onPageKey') === 0) pageKeys.releaseFocus().catch(reportFailure);
      };
    },
  };
}
