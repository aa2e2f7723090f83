const { default: PresetModal } = require('@react-native/jest-preset/jest/mocks/Modal');

/** The preset's mock, which also reports `onShow`. */
class Modal extends PresetModal {
  /** While true, as under an iOS share sheet, a modal that mounts is never presented. */
  static mockIsBlocked = false;

  isPresented = !Modal.mockIsBlocked;

  componentDidMount() {
    if (this.isPresented) this.props.onShow?.();
  }

  render() {
    return this.isPresented ? super.render() : null;
  }
}

module.exports = { __esModule: true, default: Modal };
