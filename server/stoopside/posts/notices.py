from sqlalchemy import select

from stoopside.notifications.models import Subject, SubjectKind
from stoopside.notifications.notifier import Category, Notice, Notifier
from stoopside.posts.models import Post
from stoopside.users.models import User

MAX_EXCERPT_LENGTH = 140


def notify_members_of_post(notifier: Notifier, post: Post) -> None:
    text = " ".join(post.body.split())
    excerpt = text if len(text) <= MAX_EXCERPT_LENGTH else f"{text[:MAX_EXCERPT_LENGTH].rstrip()}…"
    notice = Notice(Category.NEWS, post.title, excerpt, Subject(SubjectKind.POST, post.id))
    notifier.notify_users(select(User.id).where(User.id != post.author_id), notice)
