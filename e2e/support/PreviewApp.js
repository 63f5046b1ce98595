/** Launches the app in the browser preview, and controls its stand-ins. */
export class PreviewApp {
  #page;
  #previewUrl;
  #apiUrl;
  #safeAreaInsets;

  constructor({ page, previewUrl, apiUrl, safeAreaInsets }) {
    this.#page = page;
    this.#previewUrl = previewUrl;
    this.#apiUrl = apiUrl;
    this.#safeAreaInsets = safeAreaInsets;
  }

  /**
   * Launches a fresh install, signed in as `customer` when one is given.
   * @param {{ customer?: { token: string }, pushPermission?: 'granted' | 'denied', path?: string }} [options]
   */
  async launch({ customer, pushPermission, path = '/' } = {}) {
    const storageItems = [
      { name: 'preview.apiUrl', value: this.#apiUrl },
      { name: 'preview.safeAreaInsets', value: JSON.stringify(this.#safeAreaInsets) },
      { name: 'preview.sessionToken', value: customer?.token },
      { name: 'preview.pushPermission', value: pushPermission },
    ].filter(({ value }) => value !== undefined);

    // A running instance is unloaded first, so that it cannot write to the new storage.
    await this.#page.goto('about:blank');
    await this.#page.context().setStorageState({
      cookies: [],
      origins: [{ origin: new URL(this.#previewUrl).origin, localStorage: storageItems }],
    });
    await this.#page.goto(path);
  }

  /** Performs a cold start that keeps the app's storage. */
  async relaunch() {
    await this.#page.goto('/');
  }

  /**
   * Sets the date and time picker, which must be open.
   * @param {string} wallClockTime In the format yyyy-MM-ddTHH:mm.
   */
  async pickDateTime(wallClockTime) {
    const [date, time] = wallClockTime.split('T');
    await this.#page.getByTestId(`picker-day-${date}`).click();
    const timeField = this.#page.getByTestId('picker-time');
    await timeField.fill(time);
    await timeField.blur();
  }

  /** @param {{ orderId: string, status: string, wasTapped: boolean }} pushMessage */
  async emitPushMessage(pushMessage) {
    await this.#page.evaluate((message) => window.preview.emitPushMessage(message), pushMessage);
  }

  /** @returns {Promise<string[]>} */
  getSharedMessages() {
    return this.#page.evaluate(() => window.preview.sharedMessages);
  }

  /** @returns {Promise<string[]>} */
  getOpenedUrls() {
    return this.#page.evaluate(() => window.preview.openedUrls);
  }
}
