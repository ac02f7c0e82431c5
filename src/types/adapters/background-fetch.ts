export type BackgroundTask = () => Promise<void>;

export interface BackgroundFetch {
  /**
   * Asks the system to run `task` about every 15 minutes while the app is in
   * the background, for at most 30 seconds. The user can turn this off.
   */
  startTask(task: BackgroundTask): Promise<void>;
  stopTask(): Promise<void>;
}
