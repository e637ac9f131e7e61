import random
from datetime import timedelta
from io import BytesIO
from uuid import UUID, uuid4

from sqlalchemy.ext.asyncio import AsyncSession

from dev.seed.events import seed_events
from dev.seed.people import People
from dev.seed.posters import Poster, draw_poster
from dev.seed.posts import DEMO_POSTS, DemoPost
from stoopside.comments.models import Comment
from stoopside.files.storage import write_file
from stoopside.moderation.models import CommentReport
from stoopside.orm import get_current_time
from stoopside.posts.models import Like, Post
from stoopside.settings import Settings

REPORTED_TEXT = "Cash for your lease! Message me today, no questions asked."


async def seed_feed(session: AsyncSession, settings: Settings, people: People) -> None:
    """Seed posts, comments and events."""
    generator = random.Random(2)
    event_ids = await seed_events(session, people)
    for demo in DEMO_POSTS:
        post = Post(
            author_id=people.organizer.id,
            title=demo.title,
            body=demo.body,
            image_id=await _store_poster(session, settings, demo.poster) if demo.poster else None,
            featured_event_id=event_ids[demo.event_title] if demo.event_title else None,
            published_at=get_current_time() - timedelta(hours=demo.age_hours),
        )
        session.add(post)
        await session.flush()
        likers = generator.sample(people.members, demo.like_count)
        session.add_all(Like(post_id=post.id, user_id=user.id) for user in likers)
        session.add_all(_build_comments(post, demo, people, generator))
    await _seed_report(session, post, people)


async def _store_poster(session: AsyncSession, settings: Settings, poster: Poster) -> UUID:
    content = draw_poster(poster, settings.movement_name)
    stored_file = write_file(settings, uuid4(), BytesIO(content), len(content))
    stored_file.was_attached = True
    session.add(stored_file)
    await session.flush()
    return stored_file.id


def _build_comments(
    post: Post, demo: DemoPost, people: People, generator: random.Random
) -> list[Comment]:
    authored_texts = [(generator.choice(people.members), text) for text in demo.comments]
    if demo.volunteer_comment:
        authored_texts.append((people.volunteer, demo.volunteer_comment))
    return [
        Comment(
            post_id=post.id,
            user_id=author.id,
            text=text,
            deleted=not text,
            created_at=post.published_at + timedelta(minutes=21 * number),
        )
        for number, (author, text) in enumerate(authored_texts, start=1)
    ]


async def _seed_report(session: AsyncSession, post: Post, people: People) -> None:
    comment = Comment(post_id=post.id, user_id=people.members[-1].id, text=REPORTED_TEXT)
    session.add(comment)
    await session.flush()
    session.add(CommentReport(comment_id=comment.id, user_id=people.lead.id))
