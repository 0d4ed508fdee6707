import {getIn, useFormikContext} from 'formik';
import {useCallback, useState} from 'react';
import {ActionButton} from '../../components/ActionButton';
import {useLimit} from '../../components/useLimit';
import {LIMITS} from '../../core/limits';
import {typeItem, type TypedGearList} from './gearForm';
import {ItemLine} from './ItemLine';
import {text} from './messages';

export const ItemLines = () => {
  const {values, errors, submitCount, setFieldValue, setValues} =
    useFormikContext<TypedGearList>();
  const ifRoom = useLimit(values.items.length, LIMITS.itemsPerGearList);
  const [addedKey, setAddedKey] = useState<string>();
  // Checking hundreds of lines on every keystroke would lag, so they wait for Save.
  const checked = submitCount > 0;

  const type = useCallback(
    (path: string, typed: string) => setFieldValue(path, typed, checked),
    [setFieldValue, checked],
  );
  const remove = useCallback(
    (key: string) =>
      setValues(list => ({
        ...list,
        items: list.items.filter(item => item.key !== key),
      })),
    [setValues],
  );
  const add = () => {
    const item = typeItem();
    setAddedKey(item.key);
    setFieldValue('items', [...values.items, item], checked);
  };
  const errorAt = (path: string): string | undefined =>
    checked ? getIn(errors, path) : undefined;

  return (
    <>
      {values.items.map((item, index) => (
        <ItemLine
          key={item.key}
          item={item}
          index={index}
          nameError={errorAt(`items.${index}.name`)}
          qtyError={errorAt(`items.${index}.qty`)}
          autoFocus={item.key === addedKey}
          onType={type}
          onRemove={remove}
        />
      ))}
      <ActionButton
        title={text('action.addItem')}
        onPress={() => ifRoom(add)}
      />
    </>
  );
};
