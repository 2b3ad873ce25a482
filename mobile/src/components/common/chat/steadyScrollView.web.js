import { Component } from 'react';
import { ScrollView } from 'react-native';
import { t } from '../../../language';

const bottomOf = (node) => node.getBoundingClientRect().bottom;

// react-native-web has no maintainVisibleContentPosition, and browsers' own anchoring is missing in
// some and off at the very top. Only a class can measure just before React changes the page.
class Anchor extends Component {
  getSnapshotBeforeUpdate({ firstKey }) {
    if (firstKey === this.props.firstKey) return null;
    const list = this.props.list.current.getScrollableNode();
    const { top } = list.getBoundingClientRect();
    const row = [...list.firstChild.children].slice(1).find((it) => bottomOf(it) > top);
    return row ? { list, row, bottom: bottomOf(row) } : null;
  }

  componentDidUpdate(_props, _state, before) {
    if (!before?.row.isConnected) return;
    const moved = bottomOf(before.row) - before.bottom;
    before.list.scrollTop += moved;
  }

  render() {
    return this.props.children;
  }
}

/** The place is put right whenever `firstKey` changes. */
export const SteadyScrollView = ({ firstKey, ...props }) => (
  <Anchor firstKey={firstKey} list={props.ref}>
    {/* The list must take the focus for the keyboard to scroll it. */}
    <ScrollView role="region" aria-label={t('chats.history.label')} tabIndex={0} {...props} />
  </Anchor>
);
