import {StyleSheet} from 'react-native';
import {Banner} from '../../components/Banner';
import {Copy} from '../../components/Copy';
import {FigureTable} from '../../components/FigureTable';
import {GUTTER} from '../../helpers/colours';
import type {Answer} from './form/worksheet';

interface AnswerDetailsProps {
  answer: Answer;
}

const sheet = StyleSheet.create({notes: {padding: GUTTER}});

export const AnswerDetails = ({
  answer: {warnings = [], tables, notes = []},
}: AnswerDetailsProps) => (
  <>
    {warnings.map((text, place) => (
      <Banner key={place} text={text} />
    ))}
    {tables.map(({title, rows}, place) => (
      <FigureTable
        key={place}
        title={title}
        rows={rows.map(([label, value]) => ({label, values: [value]}))}
      />
    ))}
    {notes.length > 0 && (
      <Copy look="caption" style={sheet.notes}>
        {notes.join(' ')}
      </Copy>
    )}
  </>
);
