import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';

import type { UploadedImage } from '../../../contract/catalogue';
import type { ItemKind } from '../../../contract/enums';
import { SIZE_LIMITS, TEXT_LENGTHS } from '../../../contract/limits';
import type { ShopItem } from '../../../contract/shop';
import { useValidatedForm } from '../../forms/useValidatedForm';
import { useCreateItem, useUpdateItem, useUploadImage } from '../../hooks/useCatalogue';
import { ItemPreview } from '../shop/ItemPreview';
import { ChipGroup, type Choice } from '../ui/ChipGroup';
import { Field } from '../ui/Field';
import { FormInput } from '../ui/FormInput';
import { FormInteger } from '../ui/FormInteger';
import { FormSheet } from '../ui/FormSheet';
import { Column } from '../ui/Layout';
import { SubmitButton } from '../ui/SubmitButton';
import { ToggleRow } from '../ui/ToggleRow';

const KINDS: Choice<ItemKind>[] = [
  { value: 'avatar', label: 'Avatar' },
  { value: 'frame', label: 'Frame' },
  { value: 'gif', label: 'GIF' },
];

export function NewItemSheet({ onClose }: { onClose: () => void }): ReactNode {
  const creation = useCreateItem();
  const { control, handleSubmit, formState } = useValidatedForm('newItem', {
    kind: 'avatar' as ItemKind,
    name: '',
    price: 20,
    imageId: '',
  });
  const { field: kind } = useController({ control, name: 'kind' });
  const { field: imageId, fieldState } = useController({ control, name: 'imageId' });

  return (
    <FormSheet title="Add an item" hasChanges={formState.isDirty} onClose={onClose}>
      <ChipGroup label="Kind" choices={KINDS} value={kind.value} onChange={kind.onChange} />
      <PictureField
        kind={kind.value}
        error={fieldState.error?.message}
        onUploaded={imageId.onChange}
      />
      <FormInput control={control} name="name" label="Name" length={TEXT_LENGTHS.name} />
      <FormInteger control={control} name="price" label="Price in coins" />
      <SubmitButton
        label="Save item"
        write={creation}
        onPress={handleSubmit((item) => creation.mutate(item, { onSuccess: onClose }))}
      />
    </FormSheet>
  );
}

export function EditItemSheet({
  item,
  onClose,
}: {
  item: ShopItem;
  onClose: () => void;
}): ReactNode {
  const { id, kind, name, price, isActive } = item;
  const update = useUpdateItem();
  const { control, handleSubmit, setValue, formState } = useValidatedForm('itemChanges', {
    name,
    price,
    isActive,
  });
  const { field: onSale } = useController({ control, name: 'isActive' });

  return (
    <FormSheet title="Edit item" hasChanges={formState.isDirty} onClose={onClose}>
      <PictureField
        kind={kind}
        initialImage={item}
        onUploaded={(imageId) => setValue('imageId', imageId, { shouldDirty: true })}
      />
      <FormInput control={control} name="name" label="Name" length={TEXT_LENGTHS.name} />
      <FormInteger control={control} name="price" label="Price in coins" />
      <ToggleRow
        role="switch"
        title="On sale"
        subtitle="Turn off to retire it. Its owners keep it."
        isChecked={onSale.value ?? true}
        onChange={onSale.onChange}
      />
      <SubmitButton
        label="Save item"
        write={update}
        onPress={handleSubmit((changes) =>
          update.mutate({ ...changes, id }, { onSuccess: onClose }),
        )}
      />
    </FormSheet>
  );
}

type PictureProps = {
  kind: ItemKind;
  initialImage?: UploadedImage;
  error?: string;
  onUploaded: (imageId: string) => void;
};

function PictureField({ kind, initialImage, error, onUploaded }: PictureProps): ReactNode {
  const upload = useUploadImage();
  const [image, setImage] = useState(initialImage);
  const frameHint = kind === 'frame' ? ' A frame needs a transparent middle.' : '';

  function showUpload(uploaded: UploadedImage | null): void {
    if (!uploaded) return;
    setImage(uploaded);
    onUploaded(uploaded.id);
  }

  return (
    <Field
      label="Picture"
      hint={`A square PNG, JPEG, WebP or GIF of up to ${SIZE_LIMITS.image.label}.${frameHint}`}
      error={error}
    >
      <Column isCentered>
        {image && <ItemPreview item={{ ...image, kind, name: 'Preview' }} size={96} />}
      </Column>
      <SubmitButton
        label="Choose a picture"
        variant="neutral"
        isCompact
        write={upload}
        onPress={() => upload.mutate(undefined, { onSuccess: showUpload })}
      />
    </Field>
  );
}
