import { useState, type ReactNode } from 'react';
import { AppearanceChoice } from '@/components/ui/appearance-choice';
import { Button } from '@/components/ui/button';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { Row } from '@/components/ui/flex';
import { IconButton } from '@/components/ui/icon-button';
import { NumberedSection } from '@/components/ui/numbered-section';
import { Pill, PillChoice } from '@/components/ui/pills';
import { SearchPicker } from '@/components/ui/search-picker';
import { SectionHeading } from '@/components/ui/section-heading';
import { Stepper } from '@/components/ui/stepper';
import { SwitchRow } from '@/components/ui/switch-row';
import { TextField } from '@/components/ui/text-field';
import { Wheel } from '@/components/ui/wheel';
import { showToast } from '@/stores/toasts';

const CATEGORIES = (['coffee', 'food', 'workout', 'explore', 'nightlife', 'other'] as const).map(
  (value) => ({ value, icon: value, label: value.charAt(0).toUpperCase() + value.slice(1) }),
);

const HOURS = Array.from({ length: 24 }, (_, value) => ({ value, label: `${value}:00` }));

const AIRPORTS = [
  { key: 'LHR', title: 'London Heathrow', subtitle: 'LHR · United Kingdom' },
  { key: 'NRT', title: 'Tokyo Narita', subtitle: 'NRT · Japan' },
  { key: 'GRU', title: 'São Paulo Guarulhos', subtitle: 'GRU · Brazil' },
];

export function ControlSamples(): ReactNode {
  const [title, setTitle] = useState('');
  const [category, setCategory] = useState('coffee');
  const [people, setPeople] = useState(4);
  const [visible, setVisible] = useState(true);
  const [airport, setAirport] = useState<(typeof AIRPORTS)[number]>();
  const [asking, setAsking] = useState(false);
  const [hour, setHour] = useState(18);
  const [sameAirline, setSameAirline] = useState(true);
  const undo = { label: 'Undo', onPress: () => showToast('Undone') };
  return (
    <>
      <SectionHeading title="Buttons" />
      <Button
        label="Primary"
        icon="plusCircle"
        onPress={() => showToast('Saved', { tone: 'good', action: undo })}
      />
      <Button label="Ink" variant="ink" />
      <Button label="Secondary" variant="secondary" />
      <Button label="Destructive" variant="destructive" onPress={() => setAsking(true)} />
      <Button
        label="Unavailable"
        unavailable
        onPress={() => showToast('You’re offline', { tone: 'warning' })}
      />
      <Row wrap>
        <Button label="Busy" compact busy />
        <Button label="Tinted" compact variant="tinted" />
        <Button label="Ghost" compact variant="ghost" />
        <Button label="Leave" compact variant="ghostDestructive" />
        <IconButton icon="bell" label="3 notices" count={3} />
        <IconButton icon="send" label="Send" variant="filled" />
      </Row>
      <NumberedSection number={1} title="Fields" hint="Each holds its label.">
        <TextField
          label="Title"
          placeholder="Ramen after landing"
          hint="Say what and where."
          value={title}
          onChangeText={setTitle}
          countTo={60}
        />
        <TextField label="Note" multiline error="Use 300 characters or fewer." />
        <SearchPicker
          label="Home base"
          value={airport}
          onChange={setAirport}
          describe={(item) => item}
          search={(query) =>
            AIRPORTS.filter((item) => item.title.toLowerCase().includes(query.toLowerCase()))
          }
        />
      </NumberedSection>
      <NumberedSection number={2} title="Choices">
        <AppearanceChoice />
        <Row>
          <Pill
            label="Same airline"
            selected={sameAirline}
            onPress={() => setSameAirline(!sameAirline)}
          />
        </Row>
        <Wheel label="Hour" options={HOURS} value={hour} onChange={setHour} />
        <PillChoice label="Category" options={CATEGORIES} value={category} onChange={setCategory} />
        <Stepper
          label="Group size"
          hint="Including you"
          min={2}
          max={12}
          value={people}
          onChange={setPeople}
        />
        <SwitchRow
          icon="eye"
          title="Visible to crew"
          subtitle="At this airport only"
          value={visible}
          onChange={setVisible}
        />
      </NumberedSection>
      <ConfirmSheet
        worksOffline
        destructive
        open={asking}
        title="Cancel this hang?"
        message="Everyone who joined will be told."
        confirmLabel="Cancel hang"
        cancelLabel="Keep it"
        onConfirm={() => showToast('That didn’t save', { tone: 'danger' })}
        onClose={() => setAsking(false)}
      />
    </>
  );
}
