import Ellipsis from 'lucide-react-native/icons/ellipsis';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import ListMusic from 'lucide-react-native/icons/list-music';
import Music from 'lucide-react-native/icons/music';
import Pencil from 'lucide-react-native/icons/pencil';
import Redo from 'lucide-react-native/icons/redo-2';
import { useRef, useState } from 'react';
import { IconButton } from '../../../components/common/IconButton';
import { Menu } from '../../../components/common/Menu';

/** The header actions for which a narrow window has no room. */
export function OverflowMenuButton({ model, onRename }) {
  const { editor, practice, setIsPractice, setPanel } = model;
  const anchorRef = useRef(null);
  const [isOpen, setIsOpen] = useState(false);
  const isPractice = practice !== null;
  const items = [
    {
      label: 'Compose',
      icon: Music,
      isSelected: !isPractice,
      onPress: () => setIsPractice(false),
    },
    {
      label: 'Practice',
      icon: GraduationCap,
      isSelected: isPractice,
      onPress: () => setIsPractice(true),
    },
    {
      label: 'Browse',
      icon: ListMusic,
      disabled: isPractice || editor.option === null,
      onPress: () => setPanel('browse'),
    },
    {
      label: 'Redo',
      icon: Redo,
      disabled: !editor.canRedo,
      onPress: () => editor.dispatchEdit({ type: 'redo' }),
    },
    { label: 'Rename', icon: Pencil, onPress: onRename },
  ];
  return (
    <>
      <IconButton
        ref={anchorRef}
        label="More"
        icon={Ellipsis}
        variant="plain"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Menu
          label="More"
          anchorRef={anchorRef}
          items={items}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
