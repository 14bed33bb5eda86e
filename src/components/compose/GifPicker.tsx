import { useState, type ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';

import type { NewNote } from '../../../contract/notes';
import { useOwnedItems } from '../../hooks/useShop';
import { GifImage } from '../shop/PausableGif';
import { IconDisc } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { OptionList } from '../ui/OptionList';
import { Sheet } from '../ui/Sheet';
import { StatusMessage } from '../ui/StatusMessage';

export function GifPicker({ control }: { control: Control<NewNote> }): ReactNode {
  const { field } = useController({ control, name: 'gifItemId' });
  const [isOpen, setIsOpen] = useState(false);
  const gifs = useOwnedItems('gif');
  const selectedGif = gifs.find(({ id }) => id === field.value);

  const options = [
    { value: null, label: 'No GIF' },
    ...gifs.map(({ id, name, stillUrl }) => ({
      value: id,
      label: name,
      leading: <GifImage url={stillUrl} size={64} />,
    })),
  ];

  function selectGif(gifItemId: string | null): void {
    field.onChange(gifItemId);
    setIsOpen(false);
  }

  return (
    <>
      <ListRow
        leading={
          selectedGif ? (
            <GifImage url={selectedGif.stillUrl} size={40} />
          ) : (
            <IconDisc name="film-outline" />
          )
        }
        title={selectedGif ? `GIF: ${selectedGif.name}` : 'Add a GIF'}
        subtitle={`${gifs.length} owned`}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title="Your GIFs" onClose={() => setIsOpen(false)}>
          {gifs.length > 0 ? (
            <OptionList label="GIF" options={options} value={field.value} onChange={selectGif} />
          ) : (
            <StatusMessage
              icon="film-outline"
              title="No GIFs yet"
              message="Buy one in the Shop, then send it as often as you like."
            />
          )}
        </Sheet>
      )}
    </>
  );
}
