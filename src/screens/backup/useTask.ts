import { useState } from 'react';
import { useServices } from '../../services/ServicesContext';
import type { ProgressOptions } from '../../storage/backup/progress';

export interface Task {
  title: string;
  fraction: number;
  cancel: () => void;
}

/** Tracks one long operation. The screen stays on meanwhile, since a locked phone suspends the app. */
export function useTask() {
  const { keepAwake } = useServices();
  const [task, setTask] = useState<Task | null>(null);

  async function runTask<Result>(title: string, operation: (options: ProgressOptions) => Promise<Result>) {
    const controller = new AbortController();
    const onProgress = (fraction: number) => setTask({ title, fraction, cancel: () => controller.abort() });
    const releaseKeepAwake = keepAwake.acquire();
    onProgress(0);
    try {
      return await operation({ onProgress, signal: controller.signal });
    } finally {
      releaseKeepAwake();
      setTask(null);
    }
  }

  return { task, runTask };
}
