import { CATEGORIES, TABS, TEXT_LIMITS } from '@campus/contract';
import type { ReactElement } from 'react';
import { ChipChoice } from '@/components/Chip/Chip';
import { Field, TextField } from '@/components/Field/Field';
import { FormBody } from '@/components/Screen/FormBody';
import { Screen } from '@/components/Screen/Screen';
import { Awaiting } from '@/components/States/States';
import { UnderlinedTabs } from '@/components/UnderlinedTabs/UnderlinedTabs';
import { useListing } from '@/hooks/useListing';
import { usePostForm, type PostSubject } from '@/hooks/usePostForm';
import type { PageProps } from '@/types/navigation';
import { capitalized } from '@/utils/wording';
import { KindFields, PricingFields } from './DetailFields';
import { PhotoTiles } from './PhotoTiles';

function PostForm(subject: PostSubject): ReactElement {
  const { form, chooseTab, publish } = usePostForm(subject);
  const isNew = !subject.listing;
  // The field at fault may be scrolled out of sight.
  const faults = Object.keys(form.errors).length;

  return (
    <>
      {isNew && <UnderlinedTabs tabs={TABS} value={form.values.tab} onChange={chooseTab} />}
      <FormBody
        problem={
          faults > 0 ? `Check the ${faults === 1 ? 'field' : `${faults} fields`} marked in red.` : null
        }
        submitLabel={isNew ? 'Publish' : 'Save changes'}
        onSubmit={publish}
      >
        <PhotoTiles
          photos={form.values.photoUrls}
          error={form.errors.photoUrls}
          onChange={(change) => form.update('photoUrls', change)}
        />
        <Field label="Category" error={form.errors.category}>
          <ChipChoice
            label="Category"
            options={CATEGORIES[form.values.tab]}
            labelOf={capitalized}
            {...form.bind('category')}
          />
        </Field>
        <TextField label="Title" max={TEXT_LIMITS.title.max} {...form.bind('title')} />
        <KindFields form={form} />
        <PricingFields form={form} />
        <TextField
          label="Description"
          optional
          multiline
          max={TEXT_LIMITS.description.max}
          {...form.bind('description')}
        />
      </FormBody>
    </>
  );
}

export function NewListingPage({ route }: PageProps<'Post'>): ReactElement {
  const tab = TABS.find((known) => known === route.params?.tab) ?? 'products';
  return (
    <Screen title="New listing">
      <PostForm tab={tab} />
    </Screen>
  );
}

export function EditListingPage({ route }: PageProps<'EditListing'>): ReactElement {
  const { listing, unsentContent, error, refetch } = useListing(route.params.id);
  return (
    <Screen title="Edit listing">
      {listing ? (
        <PostForm tab={listing.tab} listing={listing} unsent={unsentContent} />
      ) : (
        <Awaiting error={error} onRetry={refetch} />
      )}
    </Screen>
  );
}
