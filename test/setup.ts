import logger from '@nozbe/watermelondb/utils/common/logger';
import { closeBoards } from './board';

logger.silence();

afterEach(() => {
  closeBoards();
  jest.useRealTimers();
  jest.restoreAllMocks();
});
